import Handlebars from 'handlebars';

export const renderPlainText = Handlebars.compile(
  `{{greeting}}

{{introduction}}

{{#if password}}
{{emailLabel}}
{{email}}

{{passwordLabel}}
{{password}}

{{#each steps}}
{{number}}. {{text}}
{{/each}}
{{else}}
{{resetUrl}}
{{/if}}

{{note}}

{{footer}}
`,
  { noEscape: true },
);

// Mail clients need tables and inline styles. The style element only adds the dark theme.
export const renderHtml = Handlebars.compile(`<!doctype html>
<html lang="{{language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{subject}}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0D131B !important; }
      .header { background: #12304F !important; }
      .card { background: #18212D !important; color: #F2F5F9 !important; }
      .text { color: #F2F5F9 !important; }
      .secondary { color: #A3B0C1 !important; border-color: #283444 !important; }
      .accent { background: #16304C !important; color: #7DB9F5 !important; }
    }
  </style>
</head>
<body class="page" style="margin:0;padding:16px 12px;background:#F1F2F7">
  <div style="display:none">{{introduction}} {{note}}</div>
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;font-size:16px;line-height:23px;overflow-wrap:break-word">
    <tr>
      <td class="header" bgcolor="#085CA7" style="padding:20px;border-radius:16px 16px 0 0;background-image:linear-gradient(135deg,#0A66B8,#074A88)">
        <table role="presentation" cellpadding="0" cellspacing="0">
          <tr>
            <td width="62"><img src="cid:{{logoCid}}" width="48" height="48" alt="" style="display:block"></td>
            <td>
              <div style="color:#FFFFFF;font-size:24px;line-height:28px;font-weight:700">Jalon</div>
              <div style="color:#D6E6F7;font-size:14px;line-height:20px">{{employerName}}</div>
            </td>
          </tr>
        </table>
      </td>
    </tr>
    <tr>
      <td class="card" style="padding:24px 20px;border-radius:0 0 16px 16px;background:#FFFFFF;color:#121820">
        <h1 style="margin:0 0 14px;font-size:21px;line-height:27px">{{title}}</h1>
        <p style="margin:0 0 6px">{{greeting}}</p>
        <p style="margin:0 0 18px">{{introduction}}</p>
        {{#if password}}
        <div class="accent" style="padding:14px 12px;border-radius:14px;background:#E4EFFA;color:#085CA7">
          <div style="font-size:13px;font-weight:600">{{emailLabel}}</div>
          <div class="text" style="margin-bottom:10px;color:#121820;font-weight:600">{{email}}</div>
          <div style="font-size:13px;font-weight:600">{{passwordLabel}}</div>
          <div class="text" style="color:#121820;font-family:Menlo,Consolas,monospace;font-size:16px;font-size:min(20px,4.9vw);font-weight:700;user-select:all">{{password}}</div>
        </div>
        <table role="presentation" cellpadding="0" cellspacing="0" style="margin-top:6px">
          {{#each steps}}
          <tr>
            <td width="38" valign="top" style="padding-top:12px">
              <div class="accent" style="width:26px;border-radius:13px;background:#E4EFFA;color:#085CA7;font-size:14px;line-height:26px;font-weight:700;text-align:center">{{number}}</div>
            </td>
            <td class="text" style="padding-top:12px;color:#121820;font-size:15px;line-height:21px">{{text}}</td>
          </tr>
          {{/each}}
        </table>
        {{else}}
        <a href="{{resetUrl}}" style="display:block;padding:17px 14px;border-radius:14px;background:#085CA7;color:#FFFFFF;font-size:17px;font-weight:600;text-align:center;text-decoration:none">{{action}}</a>
        <p class="secondary" style="margin:18px 0 0;color:#566273;font-size:13px;line-height:18px">{{linkHint}}<br><span style="word-break:break-all">{{resetUrl}}</span></p>
        {{/if}}
        <p class="secondary" style="margin:18px 0 0;padding-top:16px;border-top:1px solid #E1E5EC;color:#566273;font-size:14px;line-height:20px">{{note}}</p>
      </td>
    </tr>
    <tr>
      <td class="secondary" style="padding:16px 20px;color:#566273;font-size:13px;line-height:18px;text-align:center">{{footer}}</td>
    </tr>
  </table>
</body>
</html>
`);
