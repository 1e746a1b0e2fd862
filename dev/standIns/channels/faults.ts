import type { Response } from "express"

interface FaultBehaviour {
  /** Whether it strikes every request, and not only a post. */
  everywhere?: true
  /** Whether the post is kept in spite of the answer. */
  stores?: true
  answer: (response: Response) => unknown
}

/** What a proxy in front of the server says: a status, and no JSON. */
const errorPage = (status: number) => (response: Response) => response.sendStatus(status)

const FAULT_BEHAVIOURS = {
  refusedToken: {
    everywhere: true,
    answer: (response) => response.status(401).json({ error: "The access token is invalid" }),
  },
  outage: { everywhere: true, answer: errorPage(503) },
  badGateway: { everywhere: true, answer: errorPage(502) },
  rateLimit: {
    everywhere: true,
    answer: (response) =>
      response.status(429).set("retry-after", "120").json({ error: "Too many requests" }),
  },
  hangs: { everywhere: true, answer: () => undefined },
  rejects: {
    answer: (response) => response.status(422).json({ error: "Text breaks the server's rules" }),
  },
  forbids: {
    answer: (response) => response.status(403).json({ error: "Replies are not allowed" }),
  },
  storesThen408: { stores: true, answer: errorPage(408) },
  losesThen504: { answer: errorPage(504) },
  storesThen504: { stores: true, answer: errorPage(504) },
  storesThen503: { stores: true, answer: errorPage(503) },
  storesThenCutsOff: { stores: true, answer: (response) => response.destroy() },
  storesThenGarbles: { stores: true, answer: (response) => response.send("<h1>OK</h1>") },
} satisfies Record<string, FaultBehaviour>

export type Fault = keyof typeof FAULT_BEHAVIOURS
export const FAULTS = Object.keys(FAULT_BEHAVIOURS) as Fault[]

/** How a stand-in is told to misbehave. `name` is an account's handle or a hook's name. */
export interface FaultControls {
  /** Lasts until it is set again. Without a fault the channel works, and hanging requests end. */
  setFault: (name: string, fault?: Fault) => void
  faultOf: (name: string) => Fault | undefined
  /** Each of these strikes one of the next posts, and no other request. */
  failNextPosts: (name: string, ...faults: Fault[]) => void
}

export class Faults {
  private readonly lasting = new Map<string, Fault | undefined>()
  private readonly upcoming = new Map<string, Fault[]>()
  private readonly hanging = new Map<Response, string>()

  readonly controls: FaultControls = {
    setFault: (name, fault) => {
      this.lasting.set(name, fault)
      for (const [response, owner] of this.hanging) if (owner === name) response.destroy()
    },
    faultOf: (name) => this.lasting.get(name),
    failNextPosts: (name, ...faults) => void this.upcoming.set(name, faults),
  }

  /** Answers any request with the lasting fault, if there is one that strikes them all. */
  intercept(name: string, response: Response): boolean {
    const behaviour = this.describe(this.lasting.get(name))
    if (behaviour?.everywhere) this.applyFault(name, response, behaviour)
    return behaviour?.everywhere ?? false
  }

  /** Answers a post. `store` keeps it, and gives what a working server would say. */
  answerPost(name: string, response: Response, store: () => object): void {
    const behaviour = this.describe(this.upcoming.get(name)?.shift() ?? this.lasting.get(name))
    if (!behaviour) return void response.json(store())
    if (behaviour.stores) store()
    this.applyFault(name, response, behaviour)
  }

  reset(): void {
    this.lasting.clear()
    this.upcoming.clear()
    for (const response of this.hanging.keys()) response.destroy()
  }

  private describe(fault: Fault | undefined): FaultBehaviour | undefined {
    return fault && FAULT_BEHAVIOURS[fault]
  }

  private applyFault(name: string, response: Response, { answer }: FaultBehaviour): void {
    this.hanging.set(response, name)
    response.on("close", () => this.hanging.delete(response))
    answer(response)
  }
}
