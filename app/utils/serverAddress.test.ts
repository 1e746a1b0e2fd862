import { readServerAddress } from "./serverAddress"

test.each([
  ["agent.example.com", "https://agent.example.com"],
  ["  HTTPS://Agent.Example.COM:443/ ", "https://agent.example.com"],
  ["agent.example.com:8443/Nodpost//", "https://agent.example.com:8443/Nodpost"],
  ["https://agent.example.com/api/health/?x=1#top", "https://agent.example.com/api"],
  ["https://agent.example.com/myhealth", "https://agent.example.com/myhealth"],
  ["nas:8443", "https://nas:8443"],
])("%j is %s", (typed, url) => {
  expect(readServerAddress(typed)).toEqual({ url })
})

test.each([
  ["http://agent.example.com", "httpsRequired"],
  [" HTTP://localhost:8443", "httpsRequired"],
  ["", "notAnAddress"],
  ["my server", "notAnAddress"],
  ["owner@example.com", "notAnAddress"],
])("%j is refused: %s", (typed, problem) => {
  expect(readServerAddress(typed)).toEqual({ problem })
})
