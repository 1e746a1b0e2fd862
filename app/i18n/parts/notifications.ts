export const notificationsEn = {
  push: {
    channels: {
      drafts: "New drafts",
      problems: "Failed posts and channels",
      reminders: "Reminders to post",
      night: "At night, without sound",
    },
    hint: "New drafts, posts to share by hand and problems. Silent from 21:00 to 07:00, except for times you approved.",
    approveAll: "Approve all",
    approved: "Approved",
    partly: "Approved {{approved}} of {{total}}",
    reminder: "Time to post on {{channels}}",
    unconfirmed: "Approval not confirmed",
    unconfirmedHint: "Open the draft to see whether it is still waiting.",
    notApproved: "Not approved",
    edited: "You have edited this draft. Open it to approve your version.",
    late: "This draft is overdue. Open it to post it now.",
  },
}

export const notificationsDe: typeof notificationsEn = {
  push: {
    channels: {
      drafts: "Neue Entwürfe",
      problems: "Probleme mit Beiträgen und Kanälen",
      reminders: "Erinnerungen ans Posten",
      night: "Nachts, ohne Ton",
    },
    hint: "Neue Entwürfe, Beiträge zum Selbstposten und Probleme. Von 21:00 bis 07:00 ohne Ton, außer zu Zeiten, die du freigegeben hast.",
    approveAll: "Alle freigeben",
    approved: "Freigegeben",
    partly: "{{approved}} von {{total}} freigegeben",
    reminder: "Jetzt auf {{channels}} posten",
    unconfirmed: "Freigabe nicht bestätigt",
    unconfirmedHint: "Öffne den Entwurf und sieh nach, ob er noch wartet.",
    notApproved: "Nicht freigegeben",
    edited: "Du hast diesen Entwurf bearbeitet. Öffne ihn, um deine Fassung freizugeben.",
    late: "Dieser Entwurf ist überfällig. Öffne ihn, um ihn jetzt zu posten.",
  },
}
