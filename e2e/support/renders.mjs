// React reports each commit to this hook of its developer tools, also in a production build.
const installHook = () => {
    const PERFORMED_WORK = 1;
    const tally = {actions: 0, renders: {}};
    let store = null;

    const nameOf = ({type}) => type?.name || type?.type?.name || type?.displayName;

    // Counts only the topmost component that rendered in each branch: that one is the cause.
    const visit = (fiber) => {
        if (!store && fiber.memoizedProps?.store?.dispatch) {
            store = fiber.memoizedProps.store;
            store.subscribe(() => (tally.actions += 1));
        }

        if (fiber.alternate && fiber.flags & PERFORMED_WORK) {
            tally.renders[nameOf(fiber)] = (tally.renders[nameOf(fiber)] ?? 0) + 1;
        } else if (fiber.child !== fiber.alternate?.child) {
            for (let child = fiber.child; child; child = child.sibling) {
                visit(child);
            }
        }
    };

    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {supportsFiber: true, inject: () => 1, onCommitFiberRoot: (_id, root) => visit(root.current)};

    window.takeTally = () => {
        const taken = {...tally};

        Object.assign(tally, {actions: 0, renders: {}});

        return taken;
    };
};

/**
 * Starts the app again under watch. The function that it gives returns `{actions, renders}` since its last call:
 * the number of Redux actions, and for each component how many renders began there.
 */
export const watchRenders = async ({page}) => {
    await page.addInitScript(installHook);
    await page.reload();

    return () => page.evaluate(() => window.takeTally());
};
