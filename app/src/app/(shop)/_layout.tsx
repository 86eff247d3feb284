export { StackLayout as default } from '@/features/shell/stack-layout';
