import { type PropsWithChildren, useEffect, useState } from "react";
import { DevSettings, Modal } from "react-native";
import type { DevServices } from "./dev-services";
import { DeveloperPanel } from "./developer-panel";

/** Adds an item to the React Native dev menu that shows the panel in place of the app. */
export function PhoneFrame({ services, children }: PropsWithChildren<{ services: DevServices }>) {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);

  useEffect(() => DevSettings.addMenuItem("Developer panel", () => setIsOpen(true)), []);

  return (
    <>
      {children}
      <Modal visible={isOpen} onRequestClose={closePanel}>
        <DeveloperPanel services={services} onClose={closePanel} />
      </Modal>
    </>
  );
}
