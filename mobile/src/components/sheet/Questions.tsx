import type { ReactNode } from 'react';
import { questions } from './ask';
import { layers, openSheets } from './layers';
import { QuestionDialog } from './QuestionDialog';
import { useSharedList } from './sharedList';

/**
 * Shows the oldest unanswered question. The app and every sheet hold one of these and only the
 * topmost speaks, because iOS presents a modal only from within the one above all others.
 */
export function Questions({ sheetId }: { sheetId?: string }): ReactNode {
  const [question, next] = useSharedList(questions);
  const open = useSharedList(openSheets);
  const showing = useSharedList(layers).filter((id) => open.includes(id));
  const isTopmost = showing.at(-1) === sheetId;
  return question && isTopmost ? (
    <QuestionDialog key={question.id} question={question} next={next} />
  ) : null;
}
