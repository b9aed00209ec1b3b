export { FollowingScreen as default } from '@/components/Following/FollowingScreen';
