export { notificationHandlers } from './handlers';
export { notify, sendNotifications, type Notice, type NoticeValues, type Subject } from './notify';
export { pushJob, pushReceiptsJob } from './push-job';
