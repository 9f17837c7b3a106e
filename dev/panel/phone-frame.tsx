import { Icon } from "@dabba/ui/icons/icon";
import Wrench from "lucide-react-native/icons/wrench";
import { type PropsWithChildren, useState } from "react";
import { Modal, Pressable } from "react-native";
import type { DevServices } from "./dev-services";
import { DeveloperPanel } from "./developer-panel";

/** Opens the panel from a button in the right gutter, because Expo Go's dev menu takes no items. */
export function PhoneFrame({ services, children }: PropsWithChildren<{ services: DevServices }>) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  return (
    <>
      {children}
      <Pressable
        role="button"
        aria-label="Developer panel"
        onPress={() => setIsOpen(true)}
        className="absolute top-1/3 right-0 h-16 w-4 items-center justify-center rounded-l-lg bg-warning active:opacity-60"
      >
        <Icon as={Wrench} size={12} className="text-warning-foreground" />
      </Pressable>
      <Modal visible={isOpen} onRequestClose={closePanel}>
        <DeveloperPanel services={services} onClose={closePanel} />
      </Modal>
    </>
  );
}
