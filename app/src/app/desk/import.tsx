import { deskRoute } from '@/features/desk-app/desk-route';

export default deskRoute('ImportScreen');
