export { SlotPicker } from './slot-picker';
