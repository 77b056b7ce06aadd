import { makeStyles, radius, sizes, space, typeScale } from '@/ui';

export const useComposerStyles = makeStyles((colors) => ({
  composer: { paddingHorizontal: space.md, paddingVertical: space.xs },
  input: {
    ...typeScale.body,
    flex: 1,
    minHeight: sizes.touch,
    maxHeight: 154,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    color: colors.text,
  },
}));
