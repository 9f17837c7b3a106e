import type { BillingOutcome } from "@dabba/app/services/billing/types";
import { Notice } from "@dabba/ui/elements/notice";
import { announceOnIos } from "@dabba/ui/utils/announce-on-ios";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import Clock from "lucide-react-native/icons/clock";
import Info from "lucide-react-native/icons/info";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { type ComponentProps, useEffect } from "react";

const INFO_PROPS = { icon: Info, tone: "muted" } as const;
const DELAY_PROPS = { icon: Clock, tone: "warning" } as const;
const FAILURE_PROPS = { icon: CircleAlert, tone: "destructive" } as const;

const NOTICES: Record<Exclude<BillingOutcome, "unlocked">, ComponentProps<typeof Notice>> = {
  offline: { icon: WifiOff, tone: "warning", message: "Needs a connection" },
  timeout: {
    ...DELAY_PROPS,
    message: "This is taking too long. Check your connection and try again.",
  },
  unavailable: {
    ...FAILURE_PROPS,
    message: "Purchases aren't available right now. Try again later.",
  },
  cancelled: { ...INFO_PROPS, message: "Cancelled. You weren't charged." },
  pending: { ...DELAY_PROPS, message: "Your payment is pending. Pro unlocks once it is approved." },
  refused: {
    ...FAILURE_PROPS,
    message: "The store refused the purchase. Check your payment method and try again.",
  },
  unverified: {
    ...DELAY_PROPS,
    message: "Your purchase is safe. Pro unlocks as soon as we can confirm it.",
  },
  invalid: {
    ...FAILURE_PROPS,
    message: "The store didn't confirm this purchase. If you were charged, send us feedback.",
  },
  refunded: {
    ...FAILURE_PROPS,
    message: "That purchase was refunded, so it no longer unlocks Pro.",
  },
  "no-purchase": {
    ...INFO_PROPS,
    message: "This store account hasn't bought Pro. If another one did, restore with its code.",
  },
  "wrong-code": {
    ...FAILURE_PROPS,
    message: "That code doesn't match a purchase. Check it for typos.",
  },
  "rate-limited": { ...DELAY_PROPS, message: "Too many tries. Wait a while and try again." },
};

export function OutcomeNotice({ outcome }: { outcome: BillingOutcome | undefined }) {
  const notice = outcome && outcome !== "unlocked" ? NOTICES[outcome] : null;
  useEffect(() => announceOnIos(notice?.message), [notice]);
  return notice && <Notice {...notice} />;
}
