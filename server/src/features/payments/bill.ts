import type { RefundReason } from '@home-saree/domain/rules/payments';
import type { Row } from '../../core/db/tables';
import type { Notice, NoticeValues, Subject } from '../notifications';

/** An order, a deposit or a balance, locked, as checkout sees it. */
export interface Bill {
  number: number;
  userId: string | null;
  subject: Subject;
  /** What a new attempt may ask for. It refuses if the money could not be applied. */
  duePaise(): Promise<number>;
  /** Counts money that has arrived, or says why it must go back. */
  accept(payment: Row<'payments'>): Promise<RefundReason | undefined>;
  /** Called when nothing more is owed back. */
  refundsSettled?(): Promise<void>;
  changed(): void;
  tell(notice: Notice, values: NoticeValues): Promise<void>;
}
