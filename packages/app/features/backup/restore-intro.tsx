import { Button } from "@dabba/ui/elements/button";
import { Card } from "@dabba/ui/elements/card";
import { SeparatedRows } from "@dabba/ui/elements/separator";
import { Text } from "@dabba/ui/elements/text";
import { IconCircle } from "@dabba/ui/icons/icon-circle";
import Eye from "lucide-react-native/icons/eye";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import Sparkles from "lucide-react-native/icons/sparkles";
import Upload from "lucide-react-native/icons/upload";
import { View } from "react-native";
import { TaskPage } from "./task-page";

const NOTES = [
  { icon: Eye, text: "You see what the backup holds before anything is added." },
  { icon: ShieldCheck, text: "Nothing on this phone is deleted or overwritten." },
  { icon: Sparkles, text: "Pro isn't part of a backup. Restore it from the Pro screen." },
];

export function RestoreIntro({ onChooseFile }: { onChooseFile: () => void }) {
  return (
    <TaskPage
      icon={Upload}
      title="Bring your notebook back"
      message="Choose a backup made on this phone or any other."
      actions={<Button label="Choose a backup file" onPress={onChooseFile} />}
    >
      <Card className="py-1">
        <SeparatedRows>
          {NOTES.map(({ icon, text }) => (
            <View key={text} className="flex-row items-center gap-3 py-3">
              <IconCircle icon={icon} />
              <Text className="flex-1">{text}</Text>
            </View>
          ))}
        </SeparatedRows>
      </Card>
    </TaskPage>
  );
}
