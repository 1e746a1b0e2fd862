import { isPublicHttps } from "../runtime"
import { mayConnect } from "./addressGuard"

// The decision alone: nothing here opens a connection.
const production = { permits: isPublicHttps }

test.each([
  ...["0.0.0.0", "127.0.0.1", "127.255.0.9", "10.0.0.1", "172.16.0.1", "172.31.255.255"],
  ...["192.168.1.1", "169.254.0.7", "100.64.0.1", "198.18.0.1", "224.0.0.1", "255.255.255.255"],
  ...["::", "::1", "fe80::1", "fd00::1", "fec0::1", "ff02::1"],
  ...["::ffff:127.0.0.1", "::ffff:a00:1", "::7f00:1", "64:ff9b::a00:1", "2002:a00:1::"],
])("%s is refused", (address) => {
  expect(mayConnect(production, "https:", address)).toBe(false)
})

test.each(["172.32.0.1", "11.0.0.1", "2a00::1"])("%s is public, over https only", (address) => {
  expect(mayConnect(production, "https:", address)).toBe(true)
  expect(mayConnect(production, "http:", address)).toBe(false)
})
