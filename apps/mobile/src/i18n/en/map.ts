export const map = {
  "title": "Live map",
  "fleetMap": "Map of the drivers on duty",
  "onDuty_one": "{{count}} driver on duty",
  "onDuty_other": "{{count}} drivers on duty",
  "find": "Find a driver",
  "openJob": "Open the job of {{name}}",
  "withoutPosition": "No position: {{count}}",
  "whyNoPosition": "Between jobs, drivers share their position only if they choose to.",
  "state": {
    "free": "Free",
    "assigned": "Assigned",
    "en_route": "En route",
    "on_site": "On site",
    "passenger_on_board": "With passenger"
  },
  "empty": {
    "title": "Nobody is on duty",
    "message": "Drivers appear here when they go on duty in their app."
  },
  "zoomIn": "Zoom in",
  "zoomOut": "Zoom out",
  "showAll": "Fit everything in view",
  "showList": "Show as a list",
  "showMap": "Show the map",
  "unavailable": "The map is not available.",
  "zoomHint": "Hold {{key}} and scroll to zoom",
  "panHint": "Use two fingers to move the map"
} as const;
