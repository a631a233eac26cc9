import { Tabs } from "expo-router/js-tabs";
import Folder from "lucide-react-native/icons/folder";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";

import { PlateIcon } from "../../src/components/icons/PlateIcon";
import { TabBar, type TabDefinition } from "../../src/components/layout/TabBar";

/** In display order. Each `routeName` is a file in this directory. */
const TABS: readonly TabDefinition[] = [
  { routeName: "index", labelKey: "projects.list.title", icon: Folder },
  { routeName: "implants", labelKey: "implants.title", icon: PlateIcon },
  { routeName: "support", labelKey: "support.title", icon: LifeBuoy },
  { routeName: "settings", labelKey: "settings.title", icon: Settings },
];

export default function TabLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={TABS} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
