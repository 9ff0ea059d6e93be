// The largest rectangle of the given aspect that fits in the middle of a box.
export const fitAspect = (box, aspect) => {
    const width = Math.min(box.width, box.height * aspect);
    const height = width / aspect;

    return {left: (box.width - width) / 2, top: (box.height - height) / 2, width, height};
};
