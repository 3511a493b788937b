export const devices = {
 "add": "Add a device",
 "search": "Search devices",
 "online": "{{online}} of {{total}} online",
 "none": "No devices yet",
 "noneHint": "Signal controllers, signs and sensors appear here once a supervisor has added them.",
 "kind": "Kind",
 "kinds": {
  "all": "All",
  "controller": "Signal controller",
  "speed_sign": "Speed sign",
  "message_sign": "Message sign",
  "sensor": "Approach sensor"
 },
 "badges": {
  "online": "Online",
  "no_contact": "No contact",
  "never_seen": "Never seen",
  "fault": "Fault",
  "revert_pending": "Revert pending"
 },
 "wanted": "Wanted",
 "reported": "Last confirmed",
 "unknown": "Not known",
 "revoked": "Its secret is revoked, so it cannot connect.",
 "revertPending": "A strategy has let go of it. It will be put right as soon as it answers.",
 "commands": {
  "title": "Commands",
  "none": "Nothing has been sent to it yet.",
  "accepted": "Accepted",
  "refused": "Refused",
  "unanswered": "No answer"
 },
 "credential": {
  "title": "Connection details",
  "brokerUrl": "MQTT broker",
  "username": "User name",
  "secret": "Secret",
  "topicPrefix": "Topic prefix"
 },
 "renew": {
  "label": "Issue a new secret",
  "hint": "“{{name}}” is disconnected until it has been given the new secret."
 },
 "revoke": {
  "label": "Revoke the secret",
  "hint": "“{{name}}” is disconnected at once. A controller returns to its own plan, and a sign goes blank.",
  "done": "Secret revoked"
 },
 "remove": {
  "label": "Delete the device",
  "hint": "“{{name}}” will be deleted, with its secret and its commands.",
  "done": "Device deleted"
 },
 "map": "Where the device is. For a sign, tap its road.",
 "name": "Name",
 "junction": "Junction",
 "approach": "It sees",
 "allApproaches": "Every approach",
 "road": "Road",
 "roadHint": "Tap the map where the sign stands, on the side whose drivers see it.",
 "findRoad": "Find a road"
} as const;
