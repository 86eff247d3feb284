export const categories = {
  new: 'New category',
  add: 'Add category',
  name: 'Name',
  order: 'In the order shown on Home',
  up: 'Move up',
  down: 'Move down',
  remove: 'Delete category',
  removeHelp: 'Only a category with no sarees can be deleted.',
  none: 'No categories yet',
  noneHelp: 'They become the tiles on Home, such as Kanjivaram or Everyday cottons.',
} as const;
