export const corridors = {
 "add": "Add a corridor",
 "edit": "Edit the corridor",
 "none": "No corridors yet",
 "noneHint": "A corridor is a chain of junctions that can share a green wave. A supervisor adds them.",
 "on": "Coordinated",
 "off": "Off",
 "extent": "{{count}} junctions · {{length}}",
 "travelTime": "Travel time",
 "baseline": "Baseline",
 "difference": "Difference",
 "noData": "No data",
 "tripTime": "{{minutes}} min {{seconds}} s",
 "restsOn": "Measured on {{share}} of the road",
 "freeFlowBaseline": "the baseline is free flow",
 "fromTo": "From {{from}} to {{to}}",
 "offset": "offset {{seconds}} s",
 "metered": "holding traffic back",
 "plan": {
  "inForce": "Offset plan",
  "preview": "Offset plan, if switched on",
  "direction": "Direction shown",
  "cycle": "Common cycle",
  "favours": "Favours"
 },
 "diagram": {
  "label": "Time-space diagram of the greens along the corridor. The offsets are listed below.",
  "hint": "Each band is the traffic that leaves on one green, at the speed now measured."
 },
 "switch": {
  "label": "Coordination",
  "event": "Event traffic",
  "on": {
   "title": "Switch coordination on",
   "hint": "The junctions share a cycle, with offsets that follow the traffic.",
   "usualReason": "Peak hour",
   "confirm": "Switch on",
   "done": "Coordination is on"
  },
  "off": {
   "title": "Switch coordination off",
   "hint": "Each junction runs in its own mode.",
   "usualReason": "The peak is over",
   "confirm": "Switch off",
   "done": "Coordination is off"
  }
 },
 "setup": {
  "map": "The corridor’s junctions. Tap a junction to add it.",
  "name": "Name",
  "junctions": "Junctions, in driving order",
  "junctionsHint": "At least two. Tap them on the map or add them here, and drag to reorder.",
  "addJunction": "Add a junction",
  "away": "{{distance}} from the last one",
  "up": "Move {{name}} up",
  "down": "Move {{name}} down",
  "takeOut": "Take {{name}} out",
  "baseline": "Baseline travel time (s)",
  "baselineHint": "Leave it empty to use the time at free flow.",
  "delete": "Delete the corridor",
  "deleteHint": "“{{name}}” will be deleted. Its junctions stay, and return to their own modes.",
  "deleted": "Corridor deleted"
 }
} as const;
