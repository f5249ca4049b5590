export const getIosPushNotificationServiceEnvironmentAsync = async () => 'development';
