import { isIPv6 } from "node:net";
import type { Context } from "hono";
import ipaddr from "ipaddr.js";

const ZONE_INDEX_PATTERN = /%.*/;

export type AddressGetter = (context: Context) => string;

/** Some proxies append the client's port, which differs on every connection. */
function removePort(address: string): string {
  return address.replace(/^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/, "$1$2");
}

/** An IPv6 subscriber controls a whole /64, so that prefix identifies the client. */
function normalizeAddress(address: string): string {
  if (!isIPv6(address)) return address;
  const parsed = ipaddr.IPv6.parse(address.replace(ZONE_INDEX_PATTERN, ""));
  if (parsed.isIPv4MappedAddress()) return parsed.toIPv4Address().toString();
  return `${new ipaddr.IPv6([...parsed.parts.slice(0, 4), 0, 0, 0, 0])}/64`;
}

/**
 * Each proxy appends its peer to X-Forwarded-For, so only the last `trustedProxyCount` entries are
 * reliable. The client can write any earlier entry.
 */
export function createClientAddressGetter(
  trustedProxyCount: number,
  getPeerAddress: AddressGetter,
): AddressGetter {
  return (context) => {
    const forwardedAddress =
      trustedProxyCount > 0 &&
      context.req.header("X-Forwarded-For")?.split(",").at(-trustedProxyCount)?.trim();
    return normalizeAddress(
      forwardedAddress ? removePort(forwardedAddress) : getPeerAddress(context),
    );
  };
}
