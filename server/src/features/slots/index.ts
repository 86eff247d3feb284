export { addSlot } from './edit-slots';
export { slotHandlers } from './handlers';
export { chooseSlot, freePlace, lockSlot, movePlace, takePlace, toSlot } from './places';
export { extendPattern, savePattern } from './weekly-pattern';
