export const DEMO_DOMAIN = 'example.edu';
export const DEMO_STUDENT_EMAILS = ['seeker@example.edu', 'poster@example.edu'] as const;
export const DEMO_OPERATOR_EMAIL = 'operator@example.edu';
export const DEMO_PASSWORD = 'campus-demo-2027';
