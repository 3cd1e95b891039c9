<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ subject }}</title>
  </head>
  <body style="margin:0;padding:24px 12px;background:#F3F6FA;color:#14212B;font-family:Nunito,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
    <table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:480px;text-align:center;word-break:break-word">
      <tr>
        <td style="padding:28px;border-radius:24px 24px 0 0;background:#0071AE;color:#FFFFFF;font-size:28px;font-weight:800">Kasklaar</td>
      </tr>
      <tr>
        <td style="padding:28px 24px;border-radius:0 0 24px 24px;background:#FFFFFF;font-size:15px;line-height:22px">
          <h1 style="margin:0 0 12px;font-size:22px;line-height:28px">{{ heading }}</h1>
          <p style="margin:0;color:#53636F">{{ introduction }}</p>
          <p style="margin:20px 0;padding:18px 12px;border-radius:12px;background:#DCECFA;color:#00344F;font-weight:800;{{ 'font-size:34px;line-height:40px;letter-spacing:8px' if is_code else 'font-size:18px' }}">{{ highlight }}</p>
          <p style="margin:0;color:#53636F">{{ explanation }}</p>
        </td>
      </tr>
      <tr>
        <td style="padding:16px 24px;color:#53636F;font-size:13px;line-height:18px">{{ footer }}</td>
      </tr>
    </table>
  </body>
</html>
