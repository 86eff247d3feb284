export { notificationHandlers } from './handlers';
export { notify, sendNotifications, type Subject } from './notify';
export { pushJob, pushReceiptsJob } from './push-job';
export { wordingOf, type Notice, type NoticeValues } from './wording';
