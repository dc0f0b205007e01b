import {useAppTranslation} from '../../hooks/useAppTranslation';
import {useAppSelector} from '../../redux/hooks';
import {Banner} from '../common/Banner';

export function AccountProblemBanner() {
  const t = useAppTranslation('account');
  const problem = useAppSelector(state => state.account.problem);
  return (
    problem && (
      <Banner
        tone="danger"
        message={t(`problem.${problem.kind}`, {replace: problem})}
      />
    )
  );
}
