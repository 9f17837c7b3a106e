import { ScreenBody, ScreenFooter } from "@dabba/ui/elements/screen";
import { StatusIcon } from "@dabba/ui/elements/status-panel";
import { Text } from "@dabba/ui/elements/text";
import type { IconComponent } from "@dabba/ui/icons/icon";
import { type PropsWithChildren, type ReactNode, useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

interface TaskPageProps {
  icon: IconComponent;
  title: string;
  message: string;
  actions: ReactNode;
}

/** One step of a backup or restore. `children` are the cards under its message. */
export function TaskPage({
  icon,
  title,
  message,
  actions,
  children,
}: PropsWithChildren<TaskPageProps>) {
  // Steps replace each other within one route, which a screen reader does not announce.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <ScreenBody tabIndex={0}>
        <View className="items-center px-3 pt-3 pb-3">
          <StatusIcon icon={icon} />
          <Text role="heading" variant="section" className="mt-5 text-center">
            {title}
          </Text>
          <Text className="mt-2 max-w-full text-center text-muted-foreground">{message}</Text>
        </View>
        {children}
      </ScreenBody>
      <ScreenFooter>{actions}</ScreenFooter>
    </>
  );
}
