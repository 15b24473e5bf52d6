export const workflows = {
  title: 'Approval workflows',
  subtitle: 'Who decides each type of request',
  editorSubtitle: 'Approval steps, in order',
  anyManager: 'Any manager decides',
  anyManagerMessage: 'Add steps to send these requests to a department and title instead.',
  vacant: 'Vacant step',
  pendingUnchanged: 'Changes apply to new requests. Pending ones keep their steps.',
  step: 'Step %{number}',
  addStep: 'Add step',
  moveUp: 'Move step %{number} up',
  moveDown: 'Move step %{number} down',
  remove: 'Remove step %{number}',
  requestersDepartment: "Requester's department",
  department: 'Department',
  jobTitle: 'Title',
  heldBy: 'Held today by %{names}',
  heldAcrossDepartments: 'Held today by %{names}, each for their own department',
  nobodyHolds: 'Nobody holds this today, so the managers decide this step.',
  namesAndMore: '%{names} and %{count} more',
  saved: 'Workflow saved',
};

export const workflowErrors = {};
