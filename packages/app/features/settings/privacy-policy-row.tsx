import { ListRow } from "@dabba/ui/elements/list-row";
import { useMutation } from "@tanstack/react-query";
import { openURL } from "expo-linking";
import Shield from "lucide-react-native/icons/shield";

export function PrivacyPolicyRow({ url }: { url: string }) {
  const openPolicy = useMutation({
    meta: { errorMessage: "Couldn't open the privacy policy." },
    mutationFn: () => openURL(url),
  });
  return <ListRow icon={Shield} label="Privacy policy" onPress={() => openPolicy.mutate()} />;
}
