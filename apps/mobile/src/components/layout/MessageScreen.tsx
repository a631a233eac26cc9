import type { ComponentProps, ReactElement } from "react";
import { ScrollView } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { EmptyState } from "../ui/EmptyState";
import { Screen } from "./Screen";

/** A screen that holds only an `EmptyState`. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <ScrollView
        contentContainerStyle={{
          flexGrow: 1,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        }}
      >
        <EmptyState {...props} />
      </ScrollView>
    </Screen>
  );
}
