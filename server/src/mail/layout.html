<!doctype html>
<html lang="{language}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{subject}</title>
  </head>
  <body style="margin: 0; padding: 24px 12px; background: #f5f7fa; color: #0f172a; font: 16px/24px Inter, Helvetica, Arial, sans-serif">
    <div style="max-width: 480px; margin: 0 auto; background: #ffffff; border-radius: 16px; overflow: hidden">
      <div style="padding: 20px 28px; background: #0b1f36; color: #ffffff; font-size: 20px; font-weight: 700">Gearcall</div>
      <div style="padding: 28px">
        <h1 style="margin: 0 0 12px; font-size: 20px; line-height: 28px">{subject}</h1>
        <p style="margin: 0 0 20px">{introduction}</p>
        <p style="margin: 0 0 20px; padding: 16px 8px; background: #eef3de; border-radius: 12px; font: 700 22px/28px Menlo, Consolas, monospace; text-align: center">{code}</p>
        <a href="{link}" style="display: block; padding: 12px; background: #0b1f36; color: #ffffff; border-radius: 12px; font-weight: 600; text-align: center; text-decoration: none">{link_label}</a>
        <p style="margin: 20px 0 0; color: #5b6a80; font-size: 14px; line-height: 20px">{footer}</p>
      </div>
    </div>
  </body>
</html>
