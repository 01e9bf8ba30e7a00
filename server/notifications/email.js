import sql from "sql-template-tag";

export const emailUnreadNotification = async (
    { db, mailer },
    { notificationId },
) => {
    const notification = await db.queryRow(sql`
        select users.email, title, body
        from notifications
        join users on users.id = notifications.user_id
        where notifications.id = ${notificationId} and read_at is null and not users.disabled`);
    if (mailer && notification) {
        await mailer.sendMail({
            to: notification.email,
            subject: notification.title,
            text: `${notification.body}\n\nOpen Tillgrove to see it.`,
        });
    }
};
