package app.twoglow.widget;

import android.Manifest;
import android.content.Intent;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.Binder;
import android.os.ParcelFileDescriptor;
import com.reactnativeandroidwidget.RNWidgetImageProvider;
import java.io.FileNotFoundException;

/** Serves widget images only to the default launcher and to the system's own widget hosts. */
public class LauncherImageProvider extends RNWidgetImageProvider {
  @Override
  public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
    if (!isCallerSystemWidgetHost() && !isCallerDefaultLauncher()) {
      // An ImageView handles this exception; a SecurityException would propagate to its host.
      throw new FileNotFoundException("uid " + Binder.getCallingUid() + " is not a widget host");
    }
    return super.openFile(uri, mode);
  }

  /** Only privileged system apps can hold BIND_APPWIDGET. */
  private boolean isCallerSystemWidgetHost() {
    return getContext().checkCallingPermission(Manifest.permission.BIND_APPWIDGET)
        == PackageManager.PERMISSION_GRANTED;
  }

  private boolean isCallerDefaultLauncher() {
    Intent homeIntent = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
    PackageManager packageManager = getContext().getPackageManager();
    ResolveInfo launcher =
        packageManager.resolveActivity(homeIntent, PackageManager.MATCH_DEFAULT_ONLY);
    return launcher != null && launcher.activityInfo.applicationInfo.uid == Binder.getCallingUid();
  }
}
