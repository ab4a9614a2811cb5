export { TripScreen as default } from '@/pages/trip'
