export const isOperatorRole = (role) => role === 'director' || role === 'camera';

export const isOpticsRole = (role) => role === 'director' || role === 'focus';
