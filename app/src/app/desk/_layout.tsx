export { DeskLayout as default } from '@/features/desk/desk-layout';
