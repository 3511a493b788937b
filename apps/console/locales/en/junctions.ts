export const junctions = {
 "count_one": "{{count}} junction",
 "count_other": "{{count}} junctions",
 "needAttention_one": "{{count}} needs attention",
 "needAttention_other": "{{count}} need attention",
 "search": "Search junctions",
 "filterLabel": "State",
 "none": "No junctions yet",
 "noneHint": "A supervisor adds them in Network Setup.",
 "addFirst": "Add your first junction",
 "noMatchesHint": "Try another name or state.",
 "cycleOf": "{{seconds}} s cycle",
 "underStrategy": "under a strategy",
 "neverSeen": "It has never connected",
 "noContactSince": "No contact since {{time}}",
 "waiting": "{{count}} waiting",
 "diagram": "The junction from above, with its lamps and queues. Its approaches are listed below.",
 "phaseGreen": "{{name}}: {{seconds}} s of green",
 "approaches": "Approaches",
 "states": {
  "normal": "Normal",
  "coordinated": "Coordinated",
  "priority": "Priority",
  "manual": "Manual",
  "fault": "Fault"
 },
 "filters": {
  "all": "All",
  "no_contact": "No contact",
  "local_control": "Local control",
  "not_set_up": "Not set up",
  "normal": "Normal",
  "coordinated": "Coordinated",
  "priority": "Priority",
  "manual": "Manual",
  "fault": "Fault"
 },
 "modes": {
  "adaptive": "Adaptive",
  "fixed": "Fixed plan",
  "manual": "Manual hold",
  "coordinated": "Coordinated",
  "priority": "Emergency priority",
  "fault": "Fault"
 },
 "returnsTo": {
  "adaptive": "adaptive",
  "fixed": "the fixed plan",
  "manual": "the manual hold",
  "coordinated": "coordination",
  "priority": "priority",
  "fault": "its own plan"
 },
 "obstacles": {
  "no_controller": "No controller",
  "draft_plan": "Draft plan",
  "no_contact": "No contact",
  "local_control": "Local control"
 },
 "obstacleHints": {
  "no_controller": "Not connected to the centre",
  "draft_plan": "Its plan is waiting to be confirmed",
  "fault": "Its controller reports a fault",
  "local_control": "Run from the cabinet"
 },
 "guidance": {
  "tracked": "Cameras",
  "loops": "Loops",
  "floating_car": "Floating cars",
  "none": "The plan"
 },
 "lamps": {
  "protected": "Green",
  "permissive": "Green, giving way",
  "yellow": "Yellow",
  "red": "Red",
  "unknown": "Lamps unknown"
 },
 "notices": {
  "no_controller": "No controller is attached, so the centre cannot see or command this junction.",
  "attach": "Attach",
  "draft_plan": "Its plan is a draft. Nothing is sent to the controller until a supervisor confirms it.",
  "review": "Review",
  "no_contact": "Without the centre, a controller runs its own fixed plan.",
  "local_control": "Someone is running this junction from the cabinet. It takes no commands meanwhile.",
  "fault": "The controller reports a fault: {{fault}}",
  "refused": "The controller refused the last command. {{reason}}."
 },
 "plan": {
  "title": "Signal plan",
  "adjust": "Adjust",
  "cycle": "Cycle",
  "offset": "Offset",
  "guidedBy": "Guided by",
  "followsDemand": "These are the plan’s greens. The real ones follow the traffic, second by second."
 },
 "splits": {
  "title": "Adjust the greens",
  "confirm": "Set the greens",
  "done": "Greens set",
  "range": "{{low}} to {{high}} s",
  "less": "Less green for {{name}}",
  "more": "More green for {{name}}",
  "cycle": "Cycle {{seconds}} s",
  "reset": "Back to the plan",
  "notInForce": "These greens run exactly as set under Fixed plan. Other modes start from them or override them."
 },
 "mode": {
  "title": "Mode",
  "adaptive": "Green goes where the traffic is, by the best sensing that this junction has.",
  "fixed": "The plan runs as it is, whatever the traffic.",
  "manual": "Returns to {{next}} when the time is up.",
  "coordinated": "Its corridor sets the cycle and the offset. The mode chosen here applies when coordination is off.",
  "priority": "Overridden by emergency priority. Returns to {{next}} when the vehicle has passed.",
  "fault": "It takes no commands. Returns to {{next}} when the fault clears.",
  "strategy": "A strategy is shaping the greens",
  "strategyHint": "Open its incident",
  "corridorHint": "Its coordinating corridor"
 },
 "switch": {
  "adaptive": {
   "title": "Switch to adaptive",
   "hint": "Green will follow the traffic. Any manual hold ends.",
   "confirm": "Switch to adaptive",
   "done": "Switched to adaptive"
  },
  "fixed": {
   "title": "Switch to the fixed plan",
   "hint": "The plan will run as it is. Any manual hold ends.",
   "confirm": "Switch to the fixed plan",
   "done": "Switched to the fixed plan"
  },
  "manual": {
   "title": "Manual hold",
   "hint": "One phase stays green until the time is up. Emergency vehicles still get priority.",
   "confirm": "Hold for {{minutes}} min",
   "done": "Hold sent to the controller"
  },
  "corridorFirst": "The corridor “{{name}}” keeps timing this junction until its coordination is switched off."
 },
 "hold": {
  "phase": "Keep green",
  "duration": "For how long",
  "holding": "Holding {{phase}}",
  "left": "{{time}} left",
  "end": "End the hold",
  "waiting": "Waiting on red: {{names}}",
  "crossingWaits": "Every approach has a green; other turns and crossings wait.",
  "unconfirmed": "Waiting for the controller to confirm."
 },
 "reasons": {
  "police": "Police request",
  "queue": "Clearing a queue",
  "event": "Event traffic",
  "sensors": "Sensor trouble",
  "works": "Road works",
  "normal": "Traffic is back to normal",
  "repaired": "Sensors repaired"
 },
 "changes": {
  "title": "Recent changes",
  "none": "Nothing has been changed here yet.",
  "automatic": "Automatic"
 },
 "equipment": {
  "title": "Equipment",
  "plans": "Signal plans",
  "plansHint": "Phases, safety times and conflicts"
 },
 "inForce": {
  "title": "In force now",
  "none": "No holds, strategies or faults.",
  "since": "since {{time}}",
  "active": "Active",
  "applying": "Applying",
  "kinds": {
   "hold": "Manual",
   "fault": "Fault",
   "no_contact": "No contact",
   "local_control": "Local control",
   "revert_pending": "Revert pending"
  },
  "strategies": {
   "vsl": "Variable speed limit",
   "alt_route": "Alternative route",
   "bottleneck": "Bottleneck management",
   "corridor": "Corridor management"
  }
 },
 "editor": {
  "name": "Plan name",
  "newName": "Plan {{number}}",
  "addPlan": "Add a plan",
  "offsetSec": "Offset (s)",
  "isDraft": "This is a draft. Check it against the street and the cabinet, then confirm it.",
  "isInUse": "Confirmed, and in use.",
  "isConfirmed": "Confirmed. Operators can choose it on the junction’s page.",
  "phase": "Phase {{number}}",
  "phaseName": "Name",
  "earlier": "Move up",
  "addPhase": "Add a phase",
  "greenSec": "Green (s)",
  "minGreenSec": "Minimum (s)",
  "maxGreenSec": "Maximum (s)",
  "yellowSec": "Yellow (s)",
  "allRedSec": "All-red (s)",
  "pedestrianClearanceSec": "Ped. clear (s)",
  "protectedGroups": "Protected green",
  "permissiveGroups": "Green, giving way",
  "groups": "Signal groups",
  "addGroup": "Add a group",
  "groupName": "Group",
  "controls": "Controls",
  "crossing": "A pedestrian crossing",
  "conflictsOf": "{{name}} conflicts with",
  "save": "Save the plan",
  "confirm": {
   "label": "Confirm the plan",
   "hint": "You confirm that “{{name}}” matches the lanes, crossings and wiring of this junction. It may then be sent to the controller.",
   "done": "Plan confirmed"
  },
  "remove": {
   "label": "Delete the plan",
   "hint": "“{{name}}” will be deleted for good.",
   "done": "Plan deleted"
  },
  "replace": {
   "label": "Change the plan in use",
   "hint": "“{{name}}” is running on the street. The controller gets the change at once, and goes over to it through all-red."
  }
 }
} as const;
