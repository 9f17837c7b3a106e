import { Button } from "@dabba/ui/elements/button";
import { Card } from "@dabba/ui/elements/card";
import { ScreenBody } from "@dabba/ui/elements/screen";
import { Text } from "@dabba/ui/elements/text";
import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import { View } from "react-native";
import { toast } from "sonner-native";
import { ProHeading } from "./pro-heading";

export function ProOwned({ restoreCode }: { restoreCode: string | null }) {
  return (
    <ScreenBody>
      <ProHeading
        title="You have Dabba Pro"
        message="Unlimited logs and versions are yours for good. Thank you for supporting Dabba."
      />
      {restoreCode ? <RestoreCodeCard restoreCode={restoreCode} /> : null}
    </ScreenBody>
  );
}

function RestoreCodeCard({ restoreCode }: { restoreCode: string }) {
  async function copyCode() {
    const isCopied = await setStringAsync(restoreCode).catch(() => false);
    if (isCopied) toast.success("Code copied");
    else toast.error("Couldn't copy the code.");
  }

  return (
    <Card className="gap-3">
      <Text role="heading" variant="cardTitle">
        Your restore code
      </Text>
      <View className="rounded-lg bg-muted px-2 py-4">
        <Text selectable variant="cardTitle" className="text-center tracking-wide">
          {restoreCode}
        </Text>
      </View>
      <Text variant="secondary">Keep it somewhere safe. It unlocks Pro on your next phone.</Text>
      <Button label="Copy code" icon={Copy} variant="secondary" onPress={copyCode} />
    </Card>
  );
}
