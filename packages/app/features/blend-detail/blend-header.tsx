import { ScreenHeader } from "@dabba/app/components/screen-header";
import type { BlendDetail } from "@dabba/app/data/blends/repository";
import { IconButton } from "@dabba/ui/elements/icon-button";
import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { BlendMenu } from "./blend-menu";

export function BlendHeader({ blend, servings }: { blend: BlendDetail; servings: number }) {
  const versionId = blend.version.id;
  return (
    <ScreenHeader>
      <IconButton
        icon={Pencil}
        label="Edit"
        onPress={() =>
          router.navigate({ pathname: "/editor", params: { blendId: blend.id, versionId } })
        }
      />
      <IconButton
        icon={Share}
        label="Share card"
        onPress={() =>
          router.navigate({ pathname: "/share-card", params: { versionId, servings } })
        }
      />
      <BlendMenu blend={blend} />
    </ScreenHeader>
  );
}
