import type { AuditCause } from '../contract/clocking.ts';
import type { Wording } from '../language.ts';

/** The reason of an audit line for which nobody typed one. */
export const AUDIT_REASONS: Record<AuditCause, Wording> = {
  corrected: { nl: 'Gecorrigeerd', en: 'Corrected' },
  for_other: { nl: 'Geklokt met de ploegklok', en: 'Clocked with the crew clock' },
  auto_closed: { nl: 'Automatisch afgesloten', en: 'Closed automatically' },
  end_moved: { nl: 'Uitkloktijd later ontvangen', en: 'Clock-out received afterwards' },
  synced_later: { nl: 'Later doorgegeven', en: 'Synced later' },
};
