import { i18n } from '@/locales';
import { updateSettings, useSettingsStore } from '@/stores/settingsStore';
import { showToast } from '@/stores/toastStore';

function storeBlockedState(domain: string, isBlocked: boolean): void {
  const others = useSettingsStore.getState().blockedDomains.filter((blocked) => blocked !== domain);
  updateSettings({ blockedDomains: isBlocked ? [domain, ...others] : others });
}

/** Adds `domain` to the Hot Links block list or removes it, with Undo in a toast. */
export function setDomainBlocked(domain: string, isBlocked: boolean): void {
  storeBlockedState(domain, isBlocked);
  showToast({
    message: i18n.t(isBlocked ? 'hotLinks:toast.blocked' : 'hotLinks:toast.unblocked', { domain }),
    actions: [{ label: i18n.t('undo'), onPress: () => storeBlockedState(domain, !isBlocked) }],
  });
}
