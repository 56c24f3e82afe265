import ipaddr from "ipaddr.js";

const SUBSCRIBER_PREFIX_BITS = 64;

/** An IPv6 subscriber holds a whole network, and could otherwise make each guess from a new address. */
export function subscriberAddress(ip: string): string {
  // Some proxies forward the client's port too, which changes with each connection.
  const host = ip.replace(/^\[(.*)\]:\d+$|^([\d.]+):\d+$/, "$1$2");
  if (!ipaddr.isValid(host)) return "unknown";
  const address = ipaddr.process(host);
  if (address.kind() === "ipv4") return address.toString();
  const network = ipaddr.IPv6.networkAddressFromCIDR(`${address}/${SUBSCRIBER_PREFIX_BITS}`);
  return `${network}/${SUBSCRIBER_PREFIX_BITS}`;
}
