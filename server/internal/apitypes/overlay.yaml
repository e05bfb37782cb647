overlay: 1.0.0
info:
  title: Go names for the upper-case status values
  version: 1.0.0
actions:
  - target: $.components.schemas.DeliveryStatus
    update:
      x-enum-varnames:
        [Assigned, ChecklistDone, InTransit, Stopped, Delayed, Problem, BorderCrossing, Unloaded]
