import {
  createContext,
  useContext,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

/** Resolves to whether the screen may be left. */
type LeaveQuestion = () => Promise<boolean>;

interface InstructorNavigation {
  back: () => void;
  backToPump: () => Promise<void>;
  /** Has a question asked before "Back to pump". Returns the function that withdraws it. */
  askBeforeLeaving: (question: LeaveQuestion) => () => void;
}

interface ProviderProps {
  onBack: () => void;
  onBackToPump: () => void;
  children: ReactNode;
}

const NavigationContext = createContext<InstructorNavigation | null>(null);

export function InstructorNavigationProvider({
  onBack,
  onBackToPump,
  children,
}: ProviderProps): ReactElement {
  const [questions] = useState(() => new Set<LeaveQuestion>());
  const navigation = useMemo<InstructorNavigation>(
    () => ({
      back: onBack,
      backToPump: async () => {
        for (const mayLeave of [...questions]) {
          if (!(await mayLeave())) return;
        }
        onBackToPump();
      },
      askBeforeLeaving: (question) => {
        questions.add(question);
        return () => void questions.delete(question);
      },
    }),
    [onBack, onBackToPump, questions],
  );
  return <NavigationContext value={navigation}>{children}</NavigationContext>;
}

export function useInstructorNavigation(): InstructorNavigation {
  const navigation = useContext(NavigationContext);
  if (!navigation) throw new Error('An instructor screen needs the instructor layout above it');
  return navigation;
}
