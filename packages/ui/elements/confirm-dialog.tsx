import * as AlertDialog from "@rn-primitives/alert-dialog";
import { ScrollView, View } from "react-native";
import { SHADOWS } from "../theme/shadows";
import { ThemeScope, useThemeScheme } from "../theme/theme-scope";
import { Button, type ButtonVariant } from "./button";
import { KeyboardDismisser } from "./keyboard-dismisser";
import { useOverlayLayer } from "./overlay-host";
import { Text } from "./text";

interface DialogAction {
  label: string;
  variant?: ButtonVariant;
  isLoading?: boolean;
  onPress: () => void;
}

interface ConfirmDialogProps {
  title: string;
  message: string;
  actions: DialogAction[];
  cancelLabel?: string;
  /** Called by the cancel button and Android's back button. */
  onCancel: () => void;
}

/** A question that blocks the screen. It is open while it is mounted. */
export function ConfirmDialog({
  title,
  message,
  actions,
  cancelLabel = "Cancel",
  onCancel,
}: ConfirmDialogProps) {
  const scheme = useThemeScheme();
  const hostName = useOverlayLayer("dialog");

  return (
    <AlertDialog.Root open onOpenChange={onCancel} className="absolute">
      <KeyboardDismisser />
      <AlertDialog.Portal hostName={hostName}>
        <AlertDialog.Content className="absolute inset-0">
          <ThemeScope scheme={scheme} className="flex-1">
            <ScrollView
              alwaysBounceVertical={false}
              className="bg-scrim"
              contentContainerClassName="grow items-center justify-center px-6 py-16"
            >
              <View
                style={SHADOWS.floating}
                className="w-full max-w-[360px] gap-2 rounded-3xl bg-card px-5 pt-6 pb-3"
              >
                <AlertDialog.Title asChild>
                  <Text role="heading" variant="section">
                    {title}
                  </Text>
                </AlertDialog.Title>
                <AlertDialog.Description asChild>
                  <Text className="mb-3 text-muted-foreground">{message}</Text>
                </AlertDialog.Description>
                {actions.map((action) => (
                  <Button key={action.label} {...action} />
                ))}
                <Button label={cancelLabel} variant="ghost" onPress={onCancel} />
              </View>
            </ScrollView>
          </ThemeScope>
        </AlertDialog.Content>
      </AlertDialog.Portal>
    </AlertDialog.Root>
  );
}
