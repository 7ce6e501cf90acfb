import { isIP, isIPv6, SocketAddress } from 'node:net';

/** '203.0.113.7:4000' → '203.0.113.7', and '[2001:db8::7]:4000' → '2001:db8::7'. */
const withoutPort = (hop) => hop.replace(/^\[(.*)\](:\d+)?$/, '$1').replace(/^([\d.]+):\d+$/, '$1');

/** An IPv6 subscriber holds a whole /64: '2001:db8::7' → '2001:db8:0:0'. */
function subscriberOf(address) {
  if (!isIPv6(address)) return address;
  const shortest = new SocketAddress({ address, family: 'ipv6' }).address;
  if (shortest.includes('.')) return shortest.split(':').at(-1);
  const [head, tail = []] = shortest.split('::').map((half) => half.split(':').filter(Boolean));
  const zeros = Array(8 - head.length - tail.length).fill('0');
  return [...head, ...zeros, ...tail].slice(0, 4).join(':');
}

/**
 * Who sent a request, as `{ id, doubt }`. `doubt` says why many users may be sharing that id.
 *
 * Each proxy appends the address that it saw. Read from the right, the first one that is not a
 * proxy of ours is the client, and everything to its left is only the client's own claim.
 */
export function identifyClient(peer, forwardedFor, trustedProxies) {
  const isProxy = (hop) => isIP(hop) && trustedProxies.check(hop, `ipv${isIP(hop)}`);
  if (!isProxy(peer)) {
    const doubt = forwardedFor && 'it may be a proxy that is not in TRUSTED_PROXIES';
    return { id: subscriberOf(peer), doubt };
  }
  const hops = forwardedFor?.split(',').map((hop) => withoutPort(hop.trim())) ?? [];
  const client = hops.findLast((hop) => !isProxy(hop)) ?? hops[0];
  if (isIP(client)) return { id: subscriberOf(client) };
  return { id: peer, doubt: 'it is your proxy, which must append the client to X-Forwarded-For' };
}
