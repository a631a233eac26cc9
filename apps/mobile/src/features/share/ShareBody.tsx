import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";

interface ShareBodyProps {
  /** True while a file is written, so that the file matches what is shown. */
  isLocked: boolean;
  children: ReactNode;
}

export function ShareBody({ isLocked, children }: ShareBodyProps): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow">
      <View className="grow gap-3 px-5 pt-3" style={{ pointerEvents: isLocked ? "none" : "auto" }}>
        {children}
      </View>
    </ScrollView>
  );
}
