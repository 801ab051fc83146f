import { useTranslation } from 'react-i18next';
import { useMembers } from '@/stores/records';

/** Names a member by id. One who deleted their account has no name left. */
export function useMemberName(): (memberId: string) => string {
  const { t } = useTranslation();
  const members = useMembers();
  return (memberId) =>
    members.find(({ id }) => id === memberId)?.displayName || t('business.formerEmployee');
}
