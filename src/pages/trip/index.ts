export { TripScreen } from './ui/trip-screen'
