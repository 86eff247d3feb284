// Defines the trip's location task, which the system may run without opening a screen.
import '@/platform/trip-tracking';
import 'expo-router/entry';
