import type { LogChange } from "@dabba/domain/diff/log-change";
import type { IconComponent } from "@dabba/ui/icons/icon";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Candy from "lucide-react-native/icons/candy";
import Citrus from "lucide-react-native/icons/citrus";
import Droplet from "lucide-react-native/icons/droplet";
import Flame from "lucide-react-native/icons/flame";
import Grip from "lucide-react-native/icons/grip";
import Layers from "lucide-react-native/icons/layers";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import Scale from "lucide-react-native/icons/scale";
import Timer from "lucide-react-native/icons/timer";
import Users from "lucide-react-native/icons/users";
import Wind from "lucide-react-native/icons/wind";
import { match } from "ts-pattern";

const AXIS_ICONS = {
  heat: Flame,
  sourness: Citrus,
  sweetness: Candy,
  saltiness: Grip,
  richness: Droplet,
  aroma: Wind,
  thickness: Layers,
};

export function getChangeIcon(change: LogChange): IconComponent {
  return match(change)
    .with({ kind: "servings" }, () => Users)
    .with({ kind: "line-added" }, { kind: "step-added" }, () => Plus)
    .with({ kind: "line-removed" }, { kind: "step-removed" }, () => Minus)
    .with({ direction: "increase" }, () => ArrowUp)
    .with({ direction: "decrease" }, () => ArrowDown)
    .with({ kind: "line-replaced" }, () => ArrowRightLeft)
    .with({ kind: "salt" }, () => Scale)
    .with({ kind: "step-minutes" }, () => Timer)
    .with({ kind: "step-order" }, () => ListOrdered)
    .with({ kind: "rating" }, ({ axis }) => AXIS_ICONS[axis])
    .exhaustive();
}
