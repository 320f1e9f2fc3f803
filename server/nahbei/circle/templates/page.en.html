{% extends "page_layout.html" %}
{% set texts = {
  "heading": "{name} invites you to a care circle",
  "introduction": "In the Nahbei app, relatives and helpers keep each other up to date. It is free and has no adverts.",
  "open_app": "Open in the app",
  "no_app": "No app yet?",
  "instructions": "Install Nahbei on your phone and create an account. Then tap “I have an invite” and enter this code.",
  "code": "Your invite code",
  "single_use": "The invite works only once.",
  "address": "Please sign in with the address {email}.",
} %}
{% set errors = {
  "invite_expired": ("Invite expired", "An invite is valid for 14 days. Ask the person who invited you for a new one."),
  "invite_used": ("Invite already accepted", "Was that you? Then simply open the app. Otherwise ask for a new invite."),
  "invite_revoked": ("This invite is no longer valid", "It was withdrawn or replaced by a new one. Please open the latest message."),
  "invite_not_found": ("Invite not found", "The link may be incomplete. Please open it again from the message."),
} %}
