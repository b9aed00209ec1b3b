export { SubscriptionScreen as default } from '@/components/Subscription/SubscriptionScreen';
