import { RefetchGroup } from "@dabba/app/data/use-focused-refetch";
import { useIdleTasks } from "@dabba/app/data/use-idle-tasks";
import { TabBar, TabBarItem } from "@dabba/ui/elements/tab-bar";
import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import Archive from "lucide-react-native/icons/archive";
import ChartPie from "lucide-react-native/icons/chart-pie";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import Settings from "lucide-react-native/icons/settings";
import { useState } from "react";
import { MODULE_LOADERS } from "./module-loaders";

const TABS = [
  { name: "index", label: "Blends", icon: ChartPie },
  { name: "logs", label: "Logs", icon: NotebookPen },
  { name: "stock", label: "Stock", icon: Archive },
  { name: "settings", label: "Settings", icon: Settings },
];

function renderTabBar({ state, emitter, navigateToTab }: BottomTabBarProps) {
  return (
    <TabBar>
      {state.routes.map((route, index) => {
        const tab = TABS.find(({ name }) => name === route.name);
        if (!tab) return null;
        return (
          <TabBarItem
            key={tab.name}
            label={tab.label}
            icon={tab.icon}
            isSelected={index === state.index}
            onPress={() => {
              // On the selected tab, this event scrolls its list to the top.
              emitter.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
              if (index !== state.index) navigateToTab(route.key);
            }}
          />
        );
      })}
    </TabBar>
  );
}

export function TabNavigator() {
  // The other tabs mount and read in the background, after the first one is on screen.
  const [isLazy, setIsLazy] = useState(true);
  useIdleTasks([() => setIsLazy(false), ...MODULE_LOADERS]);
  return (
    <RefetchGroup>
      <Tabs screenOptions={{ headerShown: false, lazy: isLazy }} tabBar={renderTabBar}>
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </RefetchGroup>
  );
}
