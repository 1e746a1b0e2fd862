export const notificationsEn = {
  push: {
    channel: "New drafts",
    unconfirmed: "Approval not confirmed",
    unconfirmedHint: "Open the draft to see whether it is still waiting.",
    notApproved: "Not approved",
    edited: "You have edited this draft. Open it to approve your version.",
    late: "This draft is overdue. Open it to post it now.",
  },
}

export const notificationsDe: typeof notificationsEn = {
  push: {
    channel: "Neue Entwürfe",
    unconfirmed: "Freigabe nicht bestätigt",
    unconfirmedHint: "Öffne den Entwurf und sieh nach, ob er noch wartet.",
    notApproved: "Nicht freigegeben",
    edited: "Du hast diesen Entwurf bearbeitet. Öffne ihn, um deine Fassung freizugeben.",
    late: "Dieser Entwurf ist überfällig. Öffne ihn, um ihn jetzt zu posten.",
  },
}
